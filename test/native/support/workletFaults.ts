import path from 'node:path';
import ts from 'typescript';
import { PROJECT_ROOT } from './projectFiles';

/** The Babel plugin turns the callbacks of these functions into worklets. */
const WORKLETIZING_CALLEE_PATTERN =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Native|Manual|Hover)Gesture|with(Timing|Spring|Decay|Repeat)|(scheduleOn|runOn)(UI|Runtime)\w*)$/;
/** Matches the declarations of built-ins, and of libraries that work on a worklet runtime. */
const WORKLET_SAFE_LIBRARY_PATTERN =
  /node_modules\/(typescript\/|@shopify\/react-native-skia\/|react-native-(reanimated|worklets|gesture-handler)\/|react-native\/.*globals\.d\.ts)/;

function hasBody(node: ts.Node) {
  return ts.isFunctionLike(node) && node.body !== undefined;
}

function isWorklet(node: ts.Node) {
  if (!hasBody(node)) {
    return false;
  }
  const property = ts.isPropertyAssignment(node.parent) ? node.parent : node;
  const argument = ts.isObjectLiteralExpression(property.parent)
    ? property.parent
    : node;
  const isWorkletizedCallback =
    ts.isCallExpression(argument.parent) &&
    WORKLETIZING_CALLEE_PATTERN.test(argument.parent.expression.getText());
  return (
    isWorkletizedCallback ||
    node.body.statements?.[0]?.expression?.text === 'worklet'
  );
}

function listDescendants(node: ts.Node): ts.Node[] {
  const descendants = [];
  node.forEachChild(child => {
    descendants.push(child, ...listDescendants(child));
  });
  return descendants;
}

function isInside(node: ts.Node, container: ts.Node) {
  return (
    ts.findAncestor(node, ancestor => ancestor === container) !== undefined
  );
}

function findVariableDeclaration(node: ts.Node, checker: ts.TypeChecker) {
  if (!ts.isIdentifier(node) || ts.findAncestor(node, ts.isTypeNode)) {
    return undefined;
  }
  const symbol = ts.isShorthandPropertyAssignment(node.parent)
    ? checker.getShorthandAssignmentValueSymbol(node.parent)
    : checker.getSymbolAtLocation(node);
  const { Alias, Class, Function, Variable } = ts.SymbolFlags;
  return symbol?.flags & (Alias | Class | Function | Variable)
    ? symbol.declarations?.[0]
    : undefined;
}

/** A function known only by its type, such as a prop, is assumed to be a worklet. */
function isNonWorkletFunction(node: ts.Node, checker: ts.TypeChecker) {
  const type = checker.getTypeAtLocation(node).getNonNullableType();
  const declaration = type.getCallSignatures()[0]?.declaration;
  if (!declaration) {
    return false;
  }
  const { fileName } = declaration.getSourceFile();
  return fileName.includes('/node_modules/')
    ? !WORKLET_SAFE_LIBRARY_PATTERN.test(fileName)
    : hasBody(declaration) && !ts.findAncestor(declaration, isWorklet);
}

/** True for a callee, and for a callback of anything but `scheduleOnRN`. */
function isCalled(node: ts.Node) {
  return (
    ts.isCallExpression(node.parent) &&
    node.parent.expression.getText() !== 'scheduleOnRN'
  );
}

function describeCaptureFault(
  node: ts.Node,
  declaration: ts.Declaration,
  worklet: ts.Node,
) {
  const isInSameScope =
    ts.findAncestor(declaration.parent, hasBody) ===
    ts.findAncestor(worklet.parent, hasBody);
  if (isInSameScope && declaration.pos >= worklet.end) {
    return 'is captured before it is defined';
  }
  if (
    ts.isVariableDeclaration(declaration) &&
    ts.getCombinedNodeFlags(declaration) & ts.NodeFlags.Let
  ) {
    return 'is a mutable variable, captured as a copy';
  }
  if (worklet.parameters.some(parameter => isInside(node, parameter))) {
    return 'is captured in a default parameter';
  }
  return null;
}

function describeFault(
  node: ts.Node,
  worklet: ts.Node,
  checker: ts.TypeChecker,
) {
  if (isCalled(node) && isNonWorkletFunction(node, checker)) {
    return 'is not a worklet';
  }
  const declaration = findVariableDeclaration(node, checker);
  const isCaptured =
    declaration?.getSourceFile() === worklet.getSourceFile() &&
    !isInside(declaration, worklet);
  return isCaptured ? describeCaptureFault(node, declaration, worklet) : null;
}

export function listWorklets(sourceFile: ts.SourceFile) {
  return listDescendants(sourceFile).filter(isWorklet);
}

/** Returns one `path:line: name problem` message for each use that fails on a worklet runtime. */
export function findWorkletFaults(
  sourceFile: ts.SourceFile,
  checker: ts.TypeChecker,
) {
  const filePath = path.relative(PROJECT_ROOT, sourceFile.fileName);
  return listWorklets(sourceFile).flatMap(worklet =>
    listDescendants(worklet).flatMap(node => {
      const fault = describeFault(node, worklet, checker);
      const { line } = sourceFile.getLineAndCharacterOfPosition(
        node.getStart(),
      );
      return fault
        ? [`${filePath}:${line + 1}: ${node.getText()} ${fault}`]
        : [];
    }),
  );
}
