import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler, type PluginTransformQueryArgs } from 'kysely';

// Code names tables and columns in camelCase, and the database in snake_case. CamelCasePlugin alone copies every
// query's syntax tree to rename them, so here the compiler renames each identifier as it writes it.

class ResultCamelCasePlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs) {
    return node;
  }

  toSnakeCase(identifier: string): string {
    return this.snakeCase(identifier);
  }
}

export const camelCasePlugin = new ResultCamelCasePlugin();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(camelCasePlugin.toSnakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return new SnakeCaseCompiler();
  }
}
