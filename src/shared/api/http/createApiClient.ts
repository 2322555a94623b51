import type { DeviceServices } from '../../device';
import type { Endpoint, Realtime } from '../realtime';
import { ApiError } from './ApiError';
import type { ApiOperation, ApiPath, HttpMethod, RequestOptions, ResponseBody } from './operations';
import { readResponseBody, sendHttpRequest } from './sendHttpRequest';

export interface AuthorisedSource {
  uri: string;
  headers: { Authorization: string };
}

export interface ApiClient {
  /**
   * Calls an operation on the system's server in use, and rejects with an `ApiError`.
   *
   * @example api.request(systemId, 'get', '/alarms/{id}', { path: { id: alarmId } })
   */
  request<Method extends HttpMethod, Path extends ApiPath<Method>>(
    systemId: string,
    method: Method,
    path: Path,
    options?: RequestOptions<ApiOperation<Method, Path>>,
  ): Promise<ResponseBody<ApiOperation<Method, Path>>>;
  /** The URL and header for an image, video or download at `path`. Keep it out of the store. */
  getSource(systemId: string, path: string): AuthorisedSource | undefined;
}

function expandPath(template: string, parameters: unknown): string {
  const values = new Map(Object.entries(parameters ?? {}));
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => {
    if (!values.has(name)) throw new TypeError(`${template} requires the path parameter ${name}`);
    return encodeURIComponent(String(values.get(name)));
  });
}

function createSource({ baseUrl, token }: Endpoint, path: string): AuthorisedSource {
  return { uri: baseUrl + path, headers: { Authorization: `Bearer ${token}` } };
}

export function createApiClient(
  { clock, network }: Pick<DeviceServices, 'clock' | 'network'>,
  realtime: Realtime,
): ApiClient {
  return {
    async request(systemId, method, pathTemplate, options = {}) {
      const { path, query, body, headers, isLowPriority, ...transferOptions } = options;
      if (isLowPriority) await realtime.waitUntilIdle(systemId);

      const sendRequest = async (endpoint: Endpoint) => {
        const source = createSource(endpoint, expandPath(pathTemplate, path));
        const response = await sendHttpRequest<never>(clock, {
          ...transferOptions,
          method,
          url: source.uri,
          headers: { ...headers, ...source.headers },
          params: query,
          paramsSerializer: { indexes: null },
          data: body,
        });
        return readResponseBody(response);
      };

      const [endpoint, fallbackEndpoint] = realtime.getEndpoints(systemId);
      if (!endpoint || network.getState().type === 'none') {
        throw new ApiError('unreachable', `No usable address for systemId ${systemId}`);
      }
      try {
        return await sendRequest(endpoint);
      } catch (error) {
        const isUnreachable = error instanceof ApiError && error.code === 'unreachable';
        // Only a read is repeated: the first server may have applied a write.
        if (method !== 'get' || !isUnreachable || !fallbackEndpoint) throw error;
        return sendRequest(fallbackEndpoint);
      }
    },

    getSource(systemId, path) {
      const [endpoint] = realtime.getEndpoints(systemId);
      return endpoint && createSource(endpoint, path);
    },
  };
}
