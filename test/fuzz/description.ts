/** One route, as `GET /openapi.json` describes it. */
export interface Operation {
  /** Such as "GET /events/{id}". */
  name: string;
  method: string;
  path: string;
  security: "session" | "feedKey" | "staffCookie" | undefined;
  /** The JSON Schema of `{ params, query, body }`. */
  input: { type: "object"; properties: object; required: string[] };
}

function parametersSchema(parameters = [], place: string) {
  const own = parameters.filter((parameter) => parameter.in === place);
  return {
    type: "object",
    properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
    required: own.filter(({ required }) => required).map(({ name }) => name),
  };
}

function describe(method: string, path: string, { parameters, requestBody, security }): Operation {
  const body = requestBody?.content["application/json"]?.schema;
  const properties = {
    params: parametersSchema(parameters, "path"),
    query: parametersSchema(parameters, "query"),
    ...(body && { body }),
  };
  return {
    name: `${method} ${path}`,
    method,
    path,
    security: security.flatMap(Object.keys)[0],
    input: { type: "object", properties, required: Object.keys(properties) },
  };
}

export async function readOperations(serverUrl: string): Promise<Operation[]> {
  const { paths, components } = await (await fetch(`${serverUrl}/openapi.json`)).json();
  const inline = (part) =>
    JSON.parse(JSON.stringify(part), (_key, value) =>
      value?.$ref ? inline(components.schemas[value.$ref.split("/").at(-1)]) : value,
    );

  return Object.entries(inline(paths)).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, details]) =>
      describe(method.toUpperCase(), path, details),
    ),
  );
}
