// The part of Deno that the entry files use, so that one compiler checks the whole project.
declare const Deno: {
  env: { toObject(): Record<string, string> };
  serve(handler: (request: Request) => Response | Promise<Response>): unknown;
};
