from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from waypost.schemas import ApiModel
from waypost.server_time import build_server_time_header


class ErrorResponse(ApiModel, json_schema_serialization_defaults_required=False):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(HTTPException):
    """An error response. The app chooses the user's text by `code`; `message` is technical."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        fields: dict[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.fields = fields

    def build_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.detail, fields=self.fields)
        return JSONResponse(body.model_dump(exclude_none=True), self.status_code, self.headers)


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not see it."""

    def __init__(self, record_type: str) -> None:
        super().__init__(404, "not_found", f"{record_type} not found")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if not isinstance(error, ApiError):
            code = HTTPStatus(error.status_code).name.lower()
            error = ApiError(error.status_code, code, error.detail, headers=error.headers)
        return error.build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = {
            ".".join(map(str, problem["loc"][1:] or problem["loc"])): problem["msg"]
            for problem in error.errors()
        }
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        return ApiError(422, "validation_failed", message, fields).build_response()

    # After this response, Uvicorn logs the traceback and closes the connection.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        headers = {"Connection": "close", **build_server_time_header()}
        return ApiError(500, "internal_error", "unexpected error", headers=headers).build_response()
