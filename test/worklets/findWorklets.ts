import { parseSync, transformSync, traverse, type NodePath, type types } from "@babel/core";

/** `code` is what the UI runtime evaluates; `definition` is the call that captures its closure. */
export type Worklet = { code: NodePath; definition: NodePath };

const METRO_CALLER = {
  name: "metro",
  bundler: "metro",
  platform: "android",
  engine: "hermes",
  supportsStaticESM: true,
};

export function getName(nodePath: NodePath) {
  return nodePath.isIdentifier() ? nodePath.node.name : "";
}

export function getPropertyName(nodePath: NodePath<types.Node | null | undefined>) {
  return nodePath.isMemberExpression() ? getName(nodePath.get("property")) : null;
}

function parseProgram(code: string) {
  const programs: NodePath<types.Program>[] = [];
  const file = parseSync(code, { configFile: false, babelrc: false });
  if (file === null) throw new Error("Babel returned no syntax tree");
  traverse(file, {
    Program(program) {
      programs.push(program);
    },
  });
  return programs[0];
}

/** Transforms `source` as Metro does for an Android release, and returns the resulting worklets. */
export function findWorklets(source: string, filename: string) {
  const output = transformSync(source, { filename, envName: "production", caller: METRO_CALLER });
  const worklets: Worklet[] = [];
  parseProgram(output?.code ?? "").traverse({
    AssignmentExpression(assignment) {
      if (getPropertyName(assignment.get("left")) !== "__initData") return;
      const definition = assignment.getFunctionParent()?.parentPath;
      const initData = definition?.scope.getBinding(getName(assignment.get("right")));
      if (!initData?.path.isVariableDeclarator() || !definition) {
        throw new Error(`Unexpected output of the worklets plugin for ${filename}`);
      }
      const [code] = parseProgram(initData.path.get("init").evaluate().value.code).get("body");
      worklets.push({ code, definition });
    },
  });
  return worklets;
}

/** Returns whether `callback` is an argument in a gesture's call chain that has `runOnJS(true)`. */
function isJavaScriptGestureCallback(callback: NodePath) {
  if (callback.listKey !== "arguments") return false;
  let call = callback.findParent(({ key }) => key !== "object" && key !== "callee");
  while (call?.isCallExpression()) {
    const callee: NodePath = call.get("callee");
    if (getPropertyName(callee) === "runOnJS")
      return call.get("arguments")[0].evaluate().value === true;
    call = callee.isMemberExpression() ? callee.get("object") : null;
  }
  return false;
}

/** The plugin also converts gesture callbacks that never leave the JavaScript thread. */
export function canRunOnUiRuntime({ definition }: Worklet) {
  const declaration = definition.parentPath;
  const binding =
    declaration?.isVariableDeclarator() &&
    definition.scope.getBinding(getName(declaration.get("id")));
  const uses = binding && binding.referenced ? binding.referencePaths : [definition];
  return !uses.every(isJavaScriptGestureCallback);
}
