import axios, { type AxiosRequestConfig } from 'axios';
import { DeliveryError } from '@/core/delivery/delivery-error';
import type { HttpRequest, HttpResponse } from '@/core/ports/http';

const ANSWER_TIMEOUT_MS = 60_000;

/** Sends one request with the body and transport that a platform chose. */
export async function sendWithAxios(request: HttpRequest, transport: AxiosRequestConfig): Promise<HttpResponse> {
  const { method, url, headers, signal, onProgress } = request;
  try {
    const response = await axios.request<string>({
      ...transport,
      method,
      url,
      signal,
      // `false` keeps axios from making up a type, which Dropbox refuses on a call without a body.
      headers: { 'Content-Type': false, ...headers, ...transport.headers },
      // An upload may take long, so the queue's watchdog times it by its progress instead.
      timeout: carriesBytes(request) ? 0 : ANSWER_TIMEOUT_MS,
      // For text, fetch would stream the body to report it, which a browser refuses over HTTP/1.1.
      onUploadProgress: onProgress && carriesBytes(request) ? ({ loaded }) => onProgress(loaded) : undefined,
      maxRedirects: 0,
      proxy: false,
      withCredentials: false,
      responseType: 'text',
      validateStatus: null,
      transformRequest: [],
      transformResponse: [],
      transitional: { clarifyTimeoutError: true },
    });
    return { status: response.status, headers: lowerCased(response.headers), text: response.data };
  } catch (error) {
    // An axios error holds the whole request, so only its code is passed on.
    if (!axios.isAxiosError(error)) throw error;
    throw noAnswer(url, error.code);
  }
}

export function carriesBytes(request: HttpRequest): request is HttpRequest & { body: object } {
  return typeof request.body === 'object';
}

export function noAnswer(url: string, reason = 'no answer'): DeliveryError {
  return new DeliveryError(reason === 'ETIMEDOUT' ? 'timed-out' : 'unreachable', `${new URL(url).host}: ${reason}`);
}

export function lowerCased(headers: object): Record<string, string> {
  return Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), String(value)]));
}
