import { createTransformer } from 'babel-jest';
import { Linter } from 'eslint';

const WORKLET_LIBRARY = /^react-native-(reanimated|worklets)$/;

const transformer = createTransformer({
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  comments: false,
});

/** Reports a variable that is read before its declaration in the same function or module. */
const LINT_CONFIG = {
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  rules: { 'no-use-before-define': ['error', { functions: false, variables: false }] },
};

/** The plugin rewrites a worklet to `(function nameFactory({ ...closure }) {})({ ...closure })`. */
function isWorkletFactory(node) {
  return node?.type === 'FunctionExpression' && /Factory$/.test(node.id?.name ?? '');
}

/** `external` is a parameter or a project import, whose value is declared in another file. */
function getVariableKind({ defs: [definition] }) {
  if (definition?.type === 'ImportBinding') {
    return WORKLET_LIBRARY.test(definition.parent.source.value) ? 'worklet' : 'external';
  }
  if (definition?.type === 'Parameter') {
    return 'external';
  }
  return isWorkletFactory(definition?.node.init?.callee) ? 'worklet' : 'plain';
}

/** Returns the captured variables that the worklet of `factoryScope` calls on the UI thread. */
function findCalledVariables(factoryScope, sourceCode) {
  const { callee } = factoryScope.block.parent.parent;
  if (callee && sourceCode.getText(callee).includes('.runOnJS(true)')) {
    return [];
  }
  const isCallee = ({ identifier }) => identifier.parent.callee === identifier;
  const outerReferences = factoryScope.upper.upper.references;
  return factoryScope.variables
    .filter(({ references }) => references.some(isCallee))
    .map(({ name }) => outerReferences.find(({ identifier }) => identifier.name === name).resolved);
}

function analyzeFile(filePath, source) {
  const { code } = transformer.process(source, filePath, { config: { cwd: process.cwd() } });
  const linter = new Linter();
  const messages = linter.verify(code, LINT_CONFIG);
  const sourceCode = linter.getSourceCode();
  const { scopes } = sourceCode.scopeManager;
  const describeVariable = (variable) => ({
    filePath,
    name: variable.name,
    kind: getVariableKind(variable),
  });

  return {
    orderErrors: messages.map(({ message }) => `${filePath}: ${message}`),
    // A factory redeclares its worklet as a plain function.
    variables: scopes
      .filter(({ block }) => !isWorkletFactory(block))
      .flatMap((scope) => scope.variables)
      .map(describeVariable),
    calls: scopes
      .filter(({ type, block }) => type === 'function' && isWorkletFactory(block))
      .flatMap((scope) => findCalledVariables(scope, sourceCode))
      .map(describeVariable),
  };
}

/**
 * Compiles `sourcesByPath` with the worklets Babel plugin and reports the faults that crash on a
 * device. An imported or passed function is matched to its declarations by name.
 */
export function analyzeWorklets(sourcesByPath: Record<string, string>) {
  const files = Object.entries(sourcesByPath).map(([path, source]) => analyzeFile(path, source));
  const calls = files.flatMap((file) => file.calls);
  const declarations = files
    .flatMap((file) => file.variables)
    .filter(({ kind }) => kind !== 'external');

  function isWorkletCall(call) {
    const targets =
      call.kind === 'external' ? declarations.filter(({ name }) => name === call.name) : [call];
    return targets.length > 0 && targets.every(({ kind }) => kind === 'worklet');
  }

  return {
    callCount: calls.length,
    orderErrors: files.flatMap((file) => file.orderErrors),
    nonWorkletCalls: calls
      .filter((call) => !isWorkletCall(call))
      .map(({ filePath, name }) => `${filePath}: ${name}`),
  };
}
