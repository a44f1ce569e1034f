import {
  AliasNode,
  AndNode,
  BinaryOperationNode,
  ColumnNode,
  IdentifierNode,
  OnNode,
  OperationNodeTransformer,
  OperatorNode,
  ParensNode,
  PrimitiveValueListNode,
  ReferenceNode,
  SelectionNode,
  SelectQueryNode,
  TableNode,
  ValueListNode,
  ValueNode,
  ValuesNode,
  WhereNode,
  type DeleteQueryNode,
  type InsertQueryNode,
  type JoinNode,
  type KyselyPlugin,
  type OperationNode,
  type RawNode,
  type UpdateQueryNode,
  type WithNode,
} from 'kysely';

/** Stands for the company in a compiled query, so that one compiled query serves them all. */
export const THIS_COMPANY = Symbol('this company');

const companyValue = ValueNode.create(THIS_COMPANY);
const companyColumnOf = (table: string) =>
  ColumnNode.create(table === 'companies' ? 'id' : 'companyId');

function both(first: OperationNode, second: OperationNode | undefined) {
  return second ? AndNode.create(first, ParensNode.create(second)) : first;
}

/** Confines each table that a query reads, joins or writes to one company, at any depth. */
class CompanyScope extends OperationNodeTransformer {
  /** The names that enclosing `with` clauses define. They are not tables. */
  private definedNames: string[] = [];

  protected override transformSelectQuery(node: SelectQueryNode) {
    const query = this.inside(node.with, () => super.transformSelectQuery(node));
    return this.confine(query, query.from?.froms ?? []);
  }

  protected override transformUpdateQuery(node: UpdateQueryNode) {
    const query = this.inside(node.with, () => super.transformUpdateQuery(node));
    return this.confine(query, [query.table, ...(query.from?.froms ?? [])]);
  }

  protected override transformDeleteQuery(node: DeleteQueryNode) {
    const query = this.inside(node.with, () => super.transformDeleteQuery(node));
    return this.confine(query, [...query.from.froms, ...(query.using?.tables ?? [])]);
  }

  protected override transformInsertQuery(node: InsertQueryNode): InsertQueryNode {
    const query = this.inside(node.with, () => super.transformInsertQuery(node));
    if (!query.into || !query.columns) throw new Error('An insert must name its columns');
    const companyColumn = companyColumnOf(query.into.table.identifier.name);
    return { ...query, columns: [companyColumn, ...query.columns], values: stamp(query.values) };
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    const filter = this.filterFor(join.table);
    if (!filter) return join;
    if (join.joinType !== 'InnerJoin' && join.joinType !== 'LeftJoin') {
      throw new Error('Only inner and left joins can be confined to a company');
    }
    return { ...join, on: OnNode.create(both(filter, join.on?.on)) };
  }

  protected override transformRaw(node: RawNode) {
    if (node.sqlFragments.some((sql) => /(?<!distinct )\b(from|join)\b/i.test(sql))) {
      throw new Error('Raw SQL cannot name a table: use the query builder');
    }
    return super.transformRaw(node);
  }

  private inside<Query>(clause: WithNode | undefined, transform: () => Query) {
    const outer = this.definedNames;
    this.definedNames = [...outer, ...namesIn(clause)];
    const query = transform();
    this.definedNames = outer;
    return query;
  }

  private confine<Query extends { where?: WhereNode; with?: WithNode }>(
    query: Query,
    sources: readonly (OperationNode | undefined)[],
  ): Query {
    const filters = this.inside(query.with, () => sources.map((source) => this.filterFor(source)));
    const condition = filters.reduce<OperationNode | undefined>(
      (rest, filter) => (filter ? both(filter, rest) : rest),
      query.where?.where,
    );
    return condition ? { ...query, where: WhereNode.create(condition) } : query;
  }

  private filterFor(source: OperationNode | undefined) {
    if (!source) return null;
    const table = AliasNode.is(source) ? source.node : source;
    if (!TableNode.is(table)) return null;
    const name = table.table.identifier.name;
    if (this.definedNames.includes(name)) return null;

    const alias = AliasNode.is(source) && IdentifierNode.is(source.alias) && source.alias.name;
    const column = ReferenceNode.create(companyColumnOf(name), TableNode.create(alias || name));
    return BinaryOperationNode.create(column, OperatorNode.create('='), companyValue);
  }
}

function namesIn(clause: WithNode | undefined) {
  return clause?.expressions.map(({ name }) => name.table.table.identifier.name) ?? [];
}

/** Puts the company first in each inserted row. */
function stamp(rows: OperationNode | undefined): OperationNode {
  if (rows && ValuesNode.is(rows)) {
    return ValuesNode.create(
      rows.values.map((row) =>
        PrimitiveValueListNode.is(row)
          ? PrimitiveValueListNode.create([THIS_COMPANY, ...row.values])
          : ValueListNode.create([companyValue, ...row.values]),
      ),
    );
  }
  if (rows && SelectQueryNode.is(rows)) {
    const company = SelectionNode.create(
      AliasNode.create(companyValue, IdentifierNode.create('thisCompany')),
    );
    const stamped: SelectQueryNode = { ...rows, selections: [company, ...(rows.selections ?? [])] };
    return stamped;
  }
  throw new Error('An insert takes values or a select');
}

export const companyScope: KyselyPlugin = {
  transformQuery: ({ node }) => new CompanyScope().transformNode(node),
  transformResult: async ({ result }) => result,
};
