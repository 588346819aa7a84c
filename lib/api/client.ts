import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import type { paths } from './schema';
import type { SendRequest } from './transport';
import type { Method, OperationOptions, OperationResult, PathFor } from './types';

/** A transfer on a weak signal may take minutes, so it times out only when it stops progressing. */
const STALL_TIMEOUT_MS = 60_000;

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

interface UploadOptions extends Omit<UntypedOptions, 'body'> {
  formData: FormData;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

type OptionArguments<Options> = object extends Options ? [options?: Options] : [options: Options];

export type ApiClient = ReturnType<typeof createApiClient>;

/** A client typed by the OpenAPI document: `api.get('/jobs/{id}', { path: { id } })`. */
export function createApiClient(sendRequest: SendRequest) {
  function createMethod<TMethod extends Method>(method: TMethod) {
    return <Path extends PathFor<TMethod>>(
      path: Path,
      ...[options]: OptionArguments<OperationOptions<paths[Path][TMethod]>>
    ) =>
      sendRequest(buildConfig(method, path, options as UntypedOptions | undefined)) as Promise<
        OperationResult<paths[Path][TMethod]>
      >;
  }

  async function sendTransfer(config: AxiosRequestConfig, onProgress?: (fraction: number) => void) {
    const controller = new AbortController();
    const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();
    const restartStallTimer = () => {
      clearTimeout(stallTimer);
      stallTimer = startStallTimer();
    };
    const onUploadProgress = ({ progress = 0 }: AxiosProgressEvent) => {
      restartStallTimer();
      onProgress?.(progress);
    };
    try {
      return await sendRequest({
        ...config,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress,
        onDownloadProgress: restartStallTimer,
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),

    upload<Path extends PathFor<'post'>>(path: Path, { formData, onProgress, ...options }: UploadOptions) {
      // Without this header axios sends its form-urlencoded default, which Android rejects for a multipart body.
      const headers = { 'Content-Type': 'multipart/form-data' };
      const config = { ...buildConfig('post', path, { ...options, body: formData }), headers };
      return sendTransfer(config, onProgress) as Promise<OperationResult<paths[Path]['post']>>;
    },

    /** `url` is a path on the API, such as the `url` of a photo. */
    async download(url: string, query?: object): Promise<Uint8Array> {
      return new Uint8Array((await sendTransfer({ url, params: query, responseType: 'arraybuffer' })) as ArrayBuffer);
    },
  };
}

function buildConfig(
  method: Method,
  pathTemplate: string,
  { path = {}, query, body }: UntypedOptions = {},
): AxiosRequestConfig {
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name: string) => encodeURIComponent(path[name] ?? ''));
  return { method, url, params: query, data: body };
}
