import { transformSync, types } from '@babel/core';

/** Built-ins of V8 that the Hermes of React Native 0.86 does not have. */
export const ABSENT_BUILT_INS = [
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'ArrayBuffer.prototype.resize',
  'ArrayBuffer.prototype.transfer',
  'ArrayBuffer.prototype.transferToFixedLength',
  'Atomics',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'Math.f16round',
  'Object.getPrototypeOf(Int8Array).prototype.toReversed',
  'Object.getPrototypeOf(Int8Array).prototype.toSorted',
  'Object.getPrototypeOf(Int8Array).prototype.with',
  'SharedArrayBuffer',
  'WebAssembly',
];

function convertToVar(declaration) {
  const enclosing = declaration.findParent(
    parent => parent.isLoop() || parent.isFunction(),
  );
  if (!enclosing.isLoop() || declaration.node.kind === 'var') {
    return;
  }
  Object.keys(declaration.getBindingIdentifiers()).forEach(name =>
    declaration.scope.rename(name),
  );
  declaration.node.kind = 'var';
  if (!declaration.parentPath.isForXStatement()) {
    for (const declarator of declaration.node.declarations) {
      declarator.init ??= types.identifier('undefined');
    }
  }
}

/** Hermes evaluates a worklet with one binding of a loop's variable for all iterations. */
export function shareLoopBindings(code: string) {
  if (!/\b(for|while)\(/.test(code)) {
    return code;
  }
  return transformSync(code, {
    configFile: false,
    plugins: [{ visitor: { VariableDeclaration: convertToVar } }],
  }).code;
}
