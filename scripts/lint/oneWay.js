import { dirname, join, relative, sep } from 'node:path';
import { root } from '../steps.js';
import { FOLDER_ORDER } from './folderOrder.js';

// Longest first, so that a file gets its innermost listed folder.
const folders = [...FOLDER_ORDER].sort((a, b) => b.length - a.length);
const fromRoot = (path) => relative(root, path).split(sep).join('/');
const folderOf = (path) =>
  folders.find((folder) => `${path.replace(/\.tsx?$/, '')}/`.startsWith(`${folder}/`));

function targetOf(file, specifier) {
  if (specifier.startsWith('.')) return fromRoot(join(dirname(file), specifier));
  if (specifier.startsWith('@/')) return `mobile/${specifier.slice(2)}`;
  const [, workspace, path] = /^@cashflow\/(core|server)\/(.*)/.exec(specifier) ?? [];
  return workspace && `${workspace}/src/${path}`;
}

/** A folder imports only those listed before it in `folderOrder.js`, so no cycle of folders can form. */
export const oneWay = {
  meta: {
    messages: {
      unlisted: 'Give this folder a place in scripts/lint/folderOrder.js.',
      roundabout: 'Inside a folder, import by a relative path, which the check for cycles follows.',
      backwards: '{{from}} may not import {{to}}, which comes after it in scripts/lint/folderOrder.js.',
    },
  },
  create(context) {
    const from = folderOf(fromRoot(context.filename));
    if (!from) return { Program: (node) => context.report({ node, messageId: 'unlisted' }) };
    const check = ({ source }) => {
      const to =
        typeof source?.value === 'string' && folderOf(targetOf(context.filename, source.value) ?? '');
      if (to === from && !source.value.startsWith('.'))
        context.report({ node: source, messageId: 'roundabout' });
      if (to && FOLDER_ORDER.indexOf(to) > FOLDER_ORDER.indexOf(from))
        context.report({ node: source, messageId: 'backwards', data: { from, to } });
    };
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportNamedDeclaration: check,
      ExportAllDeclaration: check,
    };
  },
};
