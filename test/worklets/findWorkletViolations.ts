import type { NodePath, types } from "@babel/core";
import path from "node:path";

import {
  canRunOnUiRuntime,
  findWorklets,
  getName,
  getPropertyName,
  type Worklet,
} from "./findWorklets";

type Binding = NonNullable<ReturnType<NodePath["scope"]["getBinding"]>>;

/** The globals of the UI runtime that the project may use. */
const UI_RUNTIME_GLOBALS = new Set(
  `Array Boolean Error Infinity JSON Map Math NaN Number Object Set String undefined
  cancelAnimationFrame console performance requestAnimationFrame`.split(/\s+/),
);

const SHARED_VALUE_METHODS = ["get", "set", "modify"];
const CLONED_PROTOTYPES = [Array.prototype, Number.prototype, String.prototype];

/** Returns the initializer of a variable, or the declaration of any other `binding`. */
function getBoundValue({ path: declaration }: Binding) {
  return declaration.isVariableDeclarator() ? declaration.get("init") : declaration;
}

function loadImport({ path: specifier }: Binding, filename: string) {
  const { source } = specifier.parent as types.ImportDeclaration;
  const isRelative = source.value.startsWith(".");
  const exports = jest.requireActual(
    isRelative ? path.resolve(filename, "..", source.value) : source.value,
  );
  if (specifier.isImportNamespaceSpecifier()) return exports;
  return exports[specifier.isImportSpecifier() ? getName(specifier.get("imported")) : "default"];
}

function isPlainFunction(value: unknown) {
  return typeof value === "function" && !("__workletHash" in value);
}

/** Returns the name of the method in `reference.method()`, or null for any other use. */
function getCalledMethod({ parentPath }: NodePath) {
  return parentPath?.key === "callee" ? getPropertyName(parentPath) : null;
}

/** Returns whether `reference` is the function that `scheduleOnRN` sends to the JavaScript thread. */
function isScheduledFunction({ parentPath, key }: NodePath) {
  return (
    key === 0 &&
    parentPath?.isCallExpression() &&
    getName(parentPath.get("callee")) === "scheduleOnRN"
  );
}

/** Returns whether `reference`, a worklet's use of the captured `binding`, may run a non-worklet. */
function isUnsafeUse(reference: NodePath, binding: Binding, worklets: Worklet[], filename: string) {
  // Under Jest, react-native-worklets loads a scheduleOnRN that is not the phone's worklet.
  if (binding.identifier.name === "scheduleOnRN" || isScheduledFunction(reference)) return false;
  const method = getCalledMethod(reference);
  if (binding.kind === "module") {
    const value = loadImport(binding, filename);
    const isBuiltIn = method !== null && CLONED_PROTOTYPES.includes(Object.getPrototypeOf(value));
    return !isBuiltIn && isPlainFunction(method === null ? value : value[method]);
  }

  const value = getBoundValue(binding);
  if (worklets.some(({ definition }) => definition.node === value.node)) return false;
  if (value.isFunction() || reference.key === "callee") return true;
  if (method === null || SHARED_VALUE_METHODS.includes(method)) return false;
  return !CLONED_PROTOTYPES.some((prototype) => method in prototype);
}

/** The plugin turns a hoisted function into a variable and copies its closure at the definition. */
function isDefinedLater({ kind, path: declaration }: Binding, definition: NodePath) {
  const isInSameFunction = declaration.getFunctionParent() === definition.getFunctionParent();
  const isHoisted = kind === "module" || kind === "hoisted";
  return (
    isInSameFunction && !isHoisted && Number(declaration.node.end) > Number(definition.node.start)
  );
}

/** Returns a message for everything in `source` that would throw on the UI runtime. */
export function findWorkletViolations(source: string, filename: string) {
  const worklets = findWorklets(source, filename);
  return worklets.filter(canRunOnUiRuntime).flatMap(({ code, definition }) => {
    const violations = Object.keys(code.scope.getProgramParent().globals)
      .filter((name) => !UI_RUNTIME_GLOBALS.has(name))
      .map((name) => `${name} is not defined on the UI runtime`);

    for (const [name, variable] of Object.entries(code.scope.bindings)) {
      const binding = definition.scope.getBinding(name);
      if (!binding || getPropertyName(getBoundValue(variable)) !== "__closure") continue;
      if (isDefinedLater(binding, definition)) {
        violations.push(`${name} is captured before its definition`);
      }
      if (
        variable.referencePaths.some((reference) =>
          isUnsafeUse(reference, binding, worklets, filename),
        )
      ) {
        violations.push(`${name} is not a worklet`);
      }
    }
    return violations;
  });
}
