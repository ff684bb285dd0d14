import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet, FormTextField } from '@/components/form-sheet';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { offerUndo } from './notices';
import { checkQuantity, checkText, type Item } from './rules';
import { deleteItem, editItem } from './store/items';

type Props = {
  item: Item;
  index: number;
  count: number;
  onMove: (id: string, places: 1 | -1) => void;
  onClose: () => void;
};

export function ItemSheet({ item, index, count, onMove, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { text: item.text, quantity: item.quantity ?? '' },
    mode: 'onChange',
  });
  const save = handleSubmit(({ text, quantity }) => {
    onClose();
    editItem(item, text, quantity);
  });
  function remove(): void {
    onClose();
    offerUndo('deleted', deleteItem(item));
  }
  const submits = { control, returnKeyType: 'done', onSubmitEditing: () => save() } as const;
  return (
    <FormSheet
      title="Edit item"
      control={control}
      onSave={save}
      onClose={onClose}
      actions={
        <>
          {count > 1 && (
            <Field label={`Position ${index + 1} of ${count}`}>
              <Row wrap>
                <Button
                  variant="plain"
                  grow
                  label="Move up"
                  icon="arrow-upward"
                  repeatable
                  onPress={() => onMove(item.id, -1)}
                />
                <Button
                  variant="plain"
                  grow
                  label="Move down"
                  icon="arrow-downward"
                  repeatable
                  onPress={() => onMove(item.id, 1)}
                />
              </Row>
            </Field>
          )}
          <Button variant="danger" label="Delete" icon="delete" onPress={remove} />
        </>
      }
    >
      <FormTextField {...submits} name="text" label="Item" check={checkText} />
      <FormTextField
        {...submits}
        name="quantity"
        label="Quantity"
        placeholder="Optional, such as 2 or 500 g"
        autoCapitalize="none"
        check={checkQuantity}
      />
    </FormSheet>
  );
}
