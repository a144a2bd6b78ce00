// What each worker thread runs. An error loses its fields between threads, so refusals go as data.

export default async function runTask({ moduleUrl, name, input }) {
  const tasks = await import(moduleUrl);
  try {
    return { result: await tasks[name](input) };
  } catch (error) {
    const { status, code, values, errors, path } = error;
    if (error.name === 'Refusal') return { refusal: { status, code, values } };
    if (error.name === 'ValidationError') return { invalid: { errors, path } };
    throw error;
  }
}
