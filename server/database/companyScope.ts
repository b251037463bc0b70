import {
  createReader,
  createStore,
  type Reader,
  type Store,
  type StoreColumns,
} from '@carreta/domain/database/store';
import type { SyncedTables } from '@carreta/domain/database/tables';
import {
  AliasNode,
  OperationNodeTransformer,
  sql,
  TableNode,
  type FromNode,
  type JoinNode,
  type Kysely,
  type OperationNode,
} from 'kysely';
import type { Connection } from './serverDatabase';

/**
 * Replaces each table in a FROM or JOIN clause with that table's rows of one company. The domain's
 * queries, which also run on a phone's single-company database, thus cannot reach another company.
 */
class CompanyScopeTransformer extends OperationNodeTransformer {
  constructor(private readonly companyId: string) {
    super();
  }

  protected override transformFrom(node: FromNode): FromNode {
    const from = super.transformFrom(node);
    return { ...from, froms: from.froms.map((source) => this.restrictSource(source)) };
  }

  protected override transformJoin(node: JoinNode): JoinNode {
    const join = super.transformJoin(node);
    return { ...join, table: this.restrictSource(join.table) };
  }

  private restrictSource(source: OperationNode): OperationNode {
    if (TableNode.is(source)) {
      return this.selectCompanyRows(source);
    }
    if (AliasNode.is(source) && TableNode.is(source.node)) {
      const aliasedRows: AliasNode = { ...this.selectCompanyRows(source.node), alias: source.alias };
      return aliasedRows;
    }
    return source;
  }

  private selectCompanyRows({ table }: TableNode): AliasNode {
    const { name } = table.identifier;
    return sql`(select * from ${sql.table(name)} where company_id = ${this.companyId})`
      .as(name)
      .toOperationNode();
  }
}

function restrictToCompany(connection: Connection, companyId: string): Kysely<SyncedTables> {
  const transformer = new CompanyScopeTransformer(companyId);
  return connection
    .withPlugin({
      transformQuery: ({ node }) => transformer.transformNode(node),
      transformResult: ({ result }) => Promise.resolve(result),
    })
    .$pickTables<never>()
    .$extendTables<Pick<SyncedTables, keyof SyncedTables>>();
}

export function createCompanyReader(connection: Connection, companyId: string): Reader {
  return createReader(restrictToCompany(connection, companyId), { companyId });
}

export function createCompanyStore(
  connection: Connection,
  companyId: string,
  createWriteColumns: StoreColumns['createWriteColumns'],
): Store {
  return createStore(restrictToCompany(connection, companyId), { key: { companyId }, createWriteColumns });
}
