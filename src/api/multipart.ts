import { concatBytes, utf8ToBytes } from '@noble/hashes/utils';
import type { AxiosRequestConfig } from 'axios';
import { v4 as createUuid } from 'uuid';

/** Builds a body with one file by hand, because React Native's `FormData` cannot hold bytes. */
export function encodeMultipart(
  fieldName: string,
  bytes: Uint8Array,
): Pick<AxiosRequestConfig, 'headers' | 'data'> {
  const boundary = createUuid();
  const headerLines = [
    `--${boundary}`,
    `Content-Disposition: form-data; name="${fieldName}"; filename="${fieldName}"`,
    'Content-Type: application/octet-stream',
  ];
  const body = concatBytes(
    utf8ToBytes(`${headerLines.join('\r\n')}\r\n\r\n`),
    bytes,
    utf8ToBytes(`\r\n--${boundary}--\r\n`),
  );
  return {
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
    data: body.buffer,
  };
}
