// Short names for the JSON Schema that routes are described in.

export const string = { type: 'string' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };
export const boolean = { type: 'boolean' };
export const uuid = { type: 'string', format: 'uuid' };
export const plainDate = { type: 'string', format: 'date' };
export const instant = { type: 'string', format: 'date-time' };
export const noContent = { type: 'null', description: 'Done' };

export const oneOf = (values) => ({ type: 'string', enum: values });

export const arrayOf = (items, rules) => ({ type: 'array', items, ...rules });

/** A reply leaves out any property that is not listed here. */
export const object = (properties, required = []) => ({ type: 'object', properties, required });

export const nullable = (shape) => ({
  ...shape,
  type: [shape.type, 'null'],
  ...(shape.enum && { enum: [...shape.enum, null] }),
});

export const idParams = object({ id: uuid }, ['id']);

export const errorShape = object({ code: string, message: string, field: string });
