import type { IconName } from '@/components/ui/icon';
import type { Category } from './countdown';

export const categories: Record<Category, { value: Category; label: string; icon: IconName }> = {
  birthday: { value: 'birthday', label: 'Birthday', icon: 'cake' },
  trip: { value: 'trip', label: 'Trip', icon: 'flight' },
  other: { value: 'other', label: 'Other', icon: 'event' },
};
