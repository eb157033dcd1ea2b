import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type { GenericSchema } from 'valibot';

import { errorResponseSchema } from '@contract/common';
import { version } from '../../package.json';
import { defineRoute, type Route } from './route';

const LENGTH_KEYWORDS: Record<string, string> = {
  min_code_points: 'minLength',
  max_code_points: 'maxLength',
};

function convertSchema(schema: GenericSchema): JsonSchema {
  const jsonSchema = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'output',
    errorMode: 'ignore',
    overrideAction({ valibotAction, jsonSchema: converted }) {
      const keyword = LENGTH_KEYWORDS[valibotAction.type];
      return keyword && 'requirement' in valibotAction
        ? { ...converted, [keyword]: valibotAction.requirement }
        : undefined;
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

function describeParameters(
  location: 'path' | 'query',
  schema?: GenericSchema,
): object[] {
  const { properties = {}, required = [] }: JsonSchema = schema
    ? convertSchema(schema)
    : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeJsonContent(schema?: GenericSchema): object | undefined {
  return (
    schema && {
      content: { 'application/json': { schema: convertSchema(schema) } },
    }
  );
}

function describeOperation(route: Route): object {
  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
    ],
    requestBody: route.fileBody
      ? { content: { '*/*': {} } }
      : describeJsonContent(route.body),
    responses: {
      [route.status ?? '2XX']: {
        description: 'Success',
        ...describeJsonContent(route.response),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function buildOpenApiDocument(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.url.replace(/:(\w+)|(\*)/g, '{$1$2}');
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: describeOperation(route),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Full Nine', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Refusal',
          ...describeJsonContent(errorResponseSchema),
        },
      },
    },
  };
}

export function createOpenApiRoute(routes: Route[]): Route {
  let document: object | undefined;
  return defineRoute({
    method: 'GET',
    url: '/openapi.json',
    summary: 'Describe the API',
    access: 'public',
    async handle() {
      document ??= buildOpenApiDocument(routes);
      return document;
    },
  });
}
