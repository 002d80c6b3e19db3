import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError, PROTOCOL, type ApiErrorBody } from "@pelada/core";
import { isUnavailable } from "../database/unavailable";
import { logFailure } from "../log";

const MAX_DETAIL_LENGTH = 300;

function explain(error: FastifyError): ApiErrorBody {
  const { statusCode = 500 } = error;
  if (isUnavailable(error)) return { error: "unavailable" };
  if (statusCode >= 500) return { error: "server_error" };
  if (statusCode === 413) return { error: "too_large" };
  if (statusCode === 415) return { error: "not_json" };
  // The file server says 403 of a path that leaves its folder.
  if (statusCode === 403 || statusCode === 404) return { error: "not_found" };
  const detail = error.message.slice(0, MAX_DETAIL_LENGTH);
  return { error: "invalid_request", detail, protocol: PROTOCOL };
}

/** What the caller may be told of a failure. What caused a 500 or a 503 goes only to the log. */
export function noteError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, body } = error instanceof ApiError ? error : new ApiError(explain(error));
  // A phone that loses its signal in mid-answer is no fault of the server's.
  const unforeseen = status >= 500 && !(error instanceof ApiError);
  if (unforeseen && error.code !== "ERR_STREAM_PREMATURE_CLOSE") {
    logFailure(`${request.method} ${request.routeOptions.url ?? "(no route)"}`, error);
  }
  if (body.retryAfterSeconds) reply.header("retry-after", body.retryAfterSeconds);
  return { status, body };
}

/** Every failure of the API leaves as `{error: code}`. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, body } = noteError(error, request, reply);
  void reply.code(status).send(body);
}
