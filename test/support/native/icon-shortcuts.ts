// Stands in for expo-quick-actions.
export const iconMenu = {
  items: [],
  /** The shortcut that Android started the app from. */
  launchedBy: undefined,
  /** As on Android while the app has no Activity. */
  refuses: false,
  listeners: new Set(),
  choose: (id) => iconMenu.listeners.forEach((listener) => listener({ id })),
};

const mockMenu = iconMenu;

jest.mock('expo-quick-actions', () => ({
  get initial() {
    return mockMenu.launchedBy && { id: mockMenu.launchedBy };
  },
  async setItems(items) {
    if (mockMenu.refuses) throw new Error('java.lang.NullPointerException');
    mockMenu.items = items;
  },
  addListener(listener) {
    mockMenu.listeners.add(listener);
    return { remove: () => mockMenu.listeners.delete(listener) };
  },
}));

beforeEach(() => {
  Object.assign(iconMenu, { items: [], launchedBy: undefined, refuses: false });
});
