import {
  BinaryOperationNode,
  OperatorNode,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  SqliteQueryCompiler,
  ValueNode,
  type IdentifierNode,
  type LimitNode,
} from 'kysely';
import { toSqlName } from './names';
import { Placeholder } from './placeholders';

/**
 * The values of `column in (…)` travel as one parameter, so that a list may be empty or hold
 * any number of values, and the statement's text stays the same.
 */
function listTest({ operator, rightOperand }: BinaryOperationNode) {
  if (!OperatorNode.is(operator)) return null;
  if (operator.operator !== 'in' && operator.operator !== 'not in') return null;
  const negated = operator.operator === 'not in';
  if (PrimitiveValueListNode.is(rightOperand)) return { negated, values: rightOperand.values };
  return ValueNode.is(rightOperand) ? { negated, values: rightOperand.value } : null;
}

/** Both engines are much quicker to test for one value than for a list that holds one. */
function withoutListOfOne(node: BinaryOperationNode) {
  const list = listTest(node);
  const item = onlyItemOf(list?.values);
  if (!list || item === undefined) return node;
  const operator = OperatorNode.create(list.negated ? '<>' : '=');
  return BinaryOperationNode.create(node.leftOperand, operator, ValueNode.create(item));
}

function onlyItemOf(values: unknown): unknown {
  if (values instanceof Placeholder) return values.onlyItem;
  return Array.isArray(values) && values.length === 1 ? values[0] : undefined;
}

export class SqliteCompiler extends SqliteQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode) {
    this.append(this.sanitizeIdentifier(toSqlName(node.name)));
  }

  protected override visitBinaryOperation(operation: BinaryOperationNode) {
    const node = withoutListOfOne(operation);
    const list = listTest(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(` ${list.negated ? 'not in' : 'in'} (select value from json_each(`);
    this.appendValue(list.values);
    this.append('))');
  }

  /** SQLite compiles a statement anew each time that a bare parameter is bound as its limit. */
  protected override visitLimit(node: LimitNode) {
    super.visitLimit(node);
    if (ValueNode.is(node.limit) && !node.limit.immediate) this.append(' + 0');
  }
}

export class PostgresCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier(node: IdentifierNode) {
    this.append(this.sanitizeIdentifier(toSqlName(node.name)));
  }

  protected override visitBinaryOperation(operation: BinaryOperationNode) {
    const node = withoutListOfOne(operation);
    const list = listTest(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.negated ? ' <> all(' : ' = any(');
    this.appendValue(list.values);
    this.append(')');
  }
}
