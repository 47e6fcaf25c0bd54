import type { Purpose } from '@cashflow/core/purposes/purposes';

/** The emoji that say what a payment to a friend was for. */
const PICTURED: Partial<Record<Purpose, string>> = {
  restaurant: '🍕🍔🍟🌭🥪🌮🌯🥙🍗🍖🍝🍜🍲🍛🍣🍱🥟🍤🥡🥘🥗🥞🍳🍽🍴🥢',
  cafe: '☕🧋🍵🍦🍨🍩🥯',
  bar: '🍺🍻🍷🥂🍸🍹🥃🍶',
  groceries: '🛒🥦🥕🥚🥛🍞🧻',
  rent: '🏠🏡🏘',
  utilities: '💡🔌⚡🚰📶',
  fuel: '⛽',
  taxi: '🚕🚖',
  public_transport: '🚆🚄🚇🚌',
  travel: '✈🛫🏨🏝🏖🏕⛺🧳',
  entertainment: '🎟🎫🎬🍿🎤🎳🎢🎭⛷🏂',
  personal_care: '💇💅💈💆',
  gifts: '🎁🎂💐',
  housing: '🧹',
};

const PURPOSE_OF = new Map(
  (Object.entries(PICTURED) as [Purpose, string][]).flatMap(([purpose, pictures]) =>
    [...pictures].map((picture) => [picture, purpose] as const),
  ),
);

/** What the first telling emoji of a memo stands for. */
export const purposeOfEmoji = (memo: string): Purpose | undefined =>
  memo
    .match(/\p{Extended_Pictographic}/gu)
    ?.map((picture) => PURPOSE_OF.get(picture))
    .find(Boolean);
