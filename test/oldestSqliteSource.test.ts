import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import typescript from 'typescript';

import { requireOldestSyntax } from './support/oldestSqlite';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const SQL_KEYWORD =
  /\b(SELECT|INSERT|UPDATE|DELETE FROM|CREATE|ALTER|WHERE|ORDER BY|AND|OR|IN|IS)\b/;

/** Returns the string and template literals that hold SQL, with a column name for each substitution. */
function listSqlLiterals(filePath) {
  const literals = [];
  function visitNode(node) {
    if (typescript.isStringLiteralLike(node)) {
      literals.push(node.text);
    } else if (typescript.isTemplateExpression(node)) {
      literals.push(
        [node.head, ...node.templateSpans.map(span => span.literal)]
          .map(part => part.text)
          .join('name'),
      );
    }
    typescript.forEachChild(node, visitNode);
  }
  visitNode(
    typescript.createSourceFile(
      filePath,
      readFileSync(filePath, 'utf8'),
      typescript.ScriptTarget.Latest,
    ),
  );
  return literals.filter(literal => SQL_KEYWORD.test(literal));
}

it('finds no SQL in the source that SQLite 3.9 lacks, also where no test runs it', () => {
  const literals = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(name => /(?<!\.test|\.d)\.tsx?$/.test(name))
    .flatMap(name => listSqlLiterals(path.join(SOURCE_DIRECTORY, name)));

  expect(literals).toContain('SELECT data FROM workspaces');
  literals.forEach(requireOldestSyntax);
});
