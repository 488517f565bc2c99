/** Replaces the response to matching requests. */
export interface Fault {
  method?: 'GET' | 'POST';
  /** Matched against the decoded URL. */
  urlIncludes?: string;
  bodyIncludes?: string;
  /** Matches only the Graph requests whose bearer token this tenant issued. */
  tokenDomain?: string;
  /** How many requests are affected. Defaults to all of them. */
  count?: number;
  /** The tenant carries out the request before the fault strikes. */
  isProcessed?: boolean;
  /** `disconnect` and `stall` send the headers, and then break off or never finish the body. */
  response:
    'disconnect' | 'stall' | { status: number; headers?: Record<string, string>; body?: unknown };
}

export interface LoggedRequest {
  method: string;
  /** Percent-decoded. */
  url: string;
  headers: Record<string, string>;
  body: string;
  /** The tenant that issued the bearer token. */
  tokenDomain?: string;
  timeMs: number;
}

/** Returns the first fault that matches request, and counts it as used. */
export function takeFault(faults: readonly Fault[], request: LoggedRequest): Fault | undefined {
  const fault = faults.find(
    ({
      method = request.method,
      urlIncludes = '',
      bodyIncludes = '',
      tokenDomain = request.tokenDomain,
      count = Infinity,
    }) =>
      count > 0 &&
      method === request.method &&
      tokenDomain === request.tokenDomain &&
      request.url.includes(urlIncludes) &&
      request.body.includes(bodyIncludes),
  );
  if (fault?.count !== undefined) {
    fault.count -= 1;
  }
  return fault;
}

export function buildFaultResponse({ response }: Fault): Response {
  if (typeof response === 'object') {
    const { body, ...init } = response;
    return new Response(typeof body === 'string' ? body : JSON.stringify(body), init);
  }
  const incompleteBody = new ReadableStream<Uint8Array>({
    start: (controller) => controller.enqueue(new TextEncoder().encode('{')),
    pull(controller) {
      if (response === 'disconnect') {
        controller.error(new Error('Connection closed by an injected fault'));
      }
    },
  });
  return new Response(incompleteBody);
}
