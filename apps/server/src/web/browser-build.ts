import { readFile } from "node:fs/promises";
import { join } from "node:path";
import files from "@fastify/static";
import type { FastifyReply, FastifyRequest } from "fastify";
import { ApiError } from "@pelada/core";
import type { App } from "../http/app";

/** Expo puts an MD5 of the content in a file's name. */
const HASHED_NAME = /[.-][\da-f]{32}[.@][^/\\]+$/;
const NOT_A_SCREEN =
  /^\/(auth|me|sync|invites|calendar|marketplace|health|socket\.io|assets|_expo)(\/|$)|\./;

export async function readIndexPage(webDir: string): Promise<string> {
  return readFile(join(webDir, "index.html"), "utf8").catch(() => {
    throw new ApiError({ error: "unavailable", detail: "There is no browser build in WEB_DIR." });
  });
}

/** A missing script or API route must stay a 404, or its caller would get a page to parse. */
function opensAScreen({ method, url, headers }: FastifyRequest): boolean {
  const [path = ""] = url.split("?");
  if (method !== "GET" && method !== "HEAD") return false;
  return path === "/" || (!!headers.accept?.includes("text/html") && !NOT_A_SCREEN.test(path));
}

function setCaching(
  request: FastifyRequest,
  reply: FastifyReply,
  _body: unknown,
  next: () => void,
) {
  if (reply.statusCode < 400) {
    const forever = HASHED_NAME.test(request.url);
    reply.header("cache-control", forever ? "public, max-age=31536000, immutable" : "no-cache");
  }
  next();
}

export async function addBrowserBuild(app: App, webDir: string): Promise<void> {
  await app.register(files, {
    root: webDir,
    serve: false,
    preCompressed: true,
    dotfiles: "ignore",
    index: false,
  });

  app.setNotFoundHandler(() => {
    throw new ApiError({ error: "not_found" });
  });

  const options = { schema: { hide: true }, onSend: setCaching };
  app.get<{ Params: { "*": string } }>("/*", options, async (request, reply) =>
    opensAScreen(request)
      ? reply.type("text/html; charset=utf-8").send(await readIndexPage(webDir))
      : reply.header("vary", "accept-encoding").sendFile(`/${request.params["*"]}`),
  );
}
