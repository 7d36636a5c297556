import axios from 'axios';
import scrapeOpenGraph from 'open-graph-scraper';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { Context } from '../../context.ts';
import { httpUrlSchema } from '../../lib/schemas.ts';
import { SECOND_MS } from '../../lib/time.ts';

// The page and its image are fetched in turn, and together must finish within the app's 15 s request timeout.
const DOWNLOAD_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_REDIRECT_COUNT = 5;
const MAX_PAGE_BYTES = 2_000_000;
const MAX_IMAGE_BYTES = 5_000_000;

interface Download {
  bytes: Buffer;
  contentType: string;
  /** The URL after redirects. */
  finalUrl: string;
}

interface PageMetadata {
  title: string | null;
  imageUrl: string | null;
}

async function downloadResource(
  { allowedPrivateAddresses }: Context,
  url: string,
  { accept, maxSizeBytes }: { accept: string; maxSizeBytes: number },
): Promise<Download> {
  // The agents check the resolved address of every connection, so they cover redirects and DNS rebinding.
  const agentOptions = { allowIPAddressList: allowedPrivateAddresses };
  let finalUrl = url;
  const response = await axios.get<Buffer>(url, {
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    // Through a proxy, the agents would check the proxy's address instead of the target's.
    proxy: false,
    // Unlike axios's `timeout`, the signal also ends a response whose body arrives slowly.
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    maxContentLength: maxSizeBytes,
    maxRedirects: MAX_REDIRECT_COUNT,
    beforeRedirect: (options) => {
      finalUrl = String(options.href);
    },
    responseType: 'arraybuffer',
    headers: { Accept: accept, 'User-Agent': 'Mozilla/5.0 (compatible; CrewglowBot/1.0)' },
  });
  return { bytes: response.data, contentType: String(response.headers['content-type']), finalUrl };
}

function decodeHtml({ bytes, contentType }: Download): string {
  // HTML requires a `<meta charset>` to lie within the first 1,024 bytes.
  const declarations = `${contentType} ${bytes.toString('latin1', 0, 1_024)}`;
  const charset = /charset=["']?([\w-]+)/i.exec(declarations)?.[1];
  try {
    return new TextDecoder(charset).decode(bytes);
  } catch {
    return bytes.toString('utf8');
  }
}

function resolveHttpUrl(url: string | undefined, baseUrl: string): string | null {
  if (!url || !URL.canParse(url, baseUrl)) {
    return null;
  }
  return httpUrlSchema.safeParse(new URL(url, baseUrl).href).data ?? null;
}

export async function fetchPageMetadata(context: Context, url: string): Promise<PageMetadata> {
  const page = await downloadResource(context, url, { accept: 'text/html', maxSizeBytes: MAX_PAGE_BYTES });
  if (!page.contentType.includes('html')) {
    throw new Error(`response has Content-Type ${page.contentType}, expected HTML`);
  }
  // Without an og:image, the scraper's fallback would pick the page's first image, often a logo or a tracking pixel.
  const { result } = await scrapeOpenGraph({ html: decodeHtml(page), onlyGetOpenGraphInfo: ['image'] });
  return {
    title: result.ogTitle ?? null,
    imageUrl: resolveHttpUrl(result.ogImage?.[0]?.url ?? result.twitterImage?.[0]?.url, page.finalUrl),
  };
}

export async function fetchImageBytes(context: Context, url: string): Promise<Buffer> {
  const image = await downloadResource(context, url, { accept: 'image/*', maxSizeBytes: MAX_IMAGE_BYTES });
  return image.bytes;
}
