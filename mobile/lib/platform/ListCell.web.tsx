import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** Long enough that scrolling and typing never pay for the ordering. */
const PAUSE_MS = 1_000;

const changedLists = new Set<HTMLElement>();
let timer: ReturnType<typeof setTimeout> | undefined;

function putInOrder(list: HTMLElement): void {
  const cells = [...list.children] as HTMLElement[];
  const ordered = [...cells].sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  if (ordered.every((cell, place) => cell === cells[place])) return;
  // A cell that is moved loses the focus, so the others go around the one that has it.
  const focused = ordered.findIndex((cell) => cell.contains(document.activeElement));
  const still = Math.max(focused, 0);
  ordered[still]?.before(...ordered.slice(0, still));
  ordered[still]?.after(...ordered.slice(still + 1));
}

function orderChangedLists(): void {
  changedLists.forEach(putInOrder);
  changedLists.clear();
}

document.addEventListener('keydown', ({ key }) => key === 'Tab' && orderChangedLists(), true);

/**
 * FlashList reuses a cell for another row without moving it in the page, and Tab and screen readers follow
 * the page. This cell has its list put in order before the next Tab, or after a pause.
 */
export function ListCell({ ref, index, ...props }: ViewProps & { ref: Ref<View>; index: number }): ReactNode {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  useEffect(() => {
    const list = (view.current as unknown as HTMLElement).parentElement;
    if (list) changedLists.add(list);
    clearTimeout(timer);
    timer = setTimeout(orderChangedLists, PAUSE_MS);
  }, [index]);
  return <View ref={view} {...props} />;
}
