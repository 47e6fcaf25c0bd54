import type { ReactTestRendererJSON, ReactTestRendererNode } from 'react-test-renderer';

type Drawn = ReactTestRendererNode | ReactTestRendererNode[] | null;

/** What a browser forgives in a drawn tree, and a phone does not. */
export function faultsIn(node: Drawn, holder?: string): string[] {
  if (typeof node === 'string') return [`Text outside a Text, which throws: "${node}"`];
  if (Array.isArray(node)) return node.flatMap((child) => faultsIn(child, holder));
  if (!node || node.type === 'Text') return [];
  // What only shows a control is hidden from screen readers and takes no presses.
  if (node.props['aria-hidden'] && node.props.pointerEvents === 'none') return faultsIn(node.children);
  if (holder && isControl(node)) return [`VoiceOver cannot reach "${nameOf(node)}" inside "${holder}"`];
  return faultsIn(node.children, node.props.accessible ? nameOf(node) : holder);
}

const isControl = ({ type, props }: ReactTestRendererJSON) =>
  type === 'TextInput' || (props.accessible && props.onClick);

const nameOf = ({ type, props }: ReactTestRendererJSON): string =>
  props.accessibilityLabel ?? props['aria-label'] ?? props.role ?? type;
