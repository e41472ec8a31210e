import { useCallback, useState } from 'react';

export interface SheetControl {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * State of a sheet that opens on a subject. `subject` outlasts the closing animation, and `key` changes on
 * every opening, so a sheet component keyed by it starts with fresh state.
 */
export function useSheetState<Subject>() {
  const [state, setState] = useState<{ subject?: Subject; key: number; isOpen: boolean }>({
    key: 0,
    isOpen: false,
  });
  const open = useCallback((subject: Subject) => {
    setState(({ key }) => ({ subject, key: key + 1, isOpen: true }));
  }, []);
  const control: SheetControl = {
    isOpen: state.isOpen,
    onClose: () => setState((current) => ({ ...current, isOpen: false })),
  };
  return { subject: state.subject, key: state.key, open, control };
}
