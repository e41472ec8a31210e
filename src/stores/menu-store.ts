import { create } from 'zustand';

export const useMenuStore = create(() => ({ isOpen: false }));

export function openMenu(): void {
  useMenuStore.setState({ isOpen: true });
}

export function closeMenu(): void {
  useMenuStore.setState({ isOpen: false });
}
