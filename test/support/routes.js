// Every route of the API, read from its OpenAPI description.

export async function routesOf(server) {
  const { paths } = (await server.stranger.get('/v1/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
      operation,
      isPublic: operation.security.length === 0,
    })),
  );
}
