"""Runs Schemathesis against the OpenAPI document, in process and signed in."""

import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

EXAMPLES_PER_OPERATION = 20


def check_operation(operation, headers):
    valid_cases = operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
    invalid_cases = operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)

    @given(case=valid_cases | invalid_cases)
    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    def check_case(case):
        case.call_and_validate(headers=headers, checks=[not_a_server_error])

    check_case()


def has_input(operation):
    return bool({"parameters", "requestBody"} & operation.definition.raw.keys())


def test_generated_requests_cause_no_server_error(app, owner, subtests):
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    schema = schemathesis.openapi.from_asgi("/openapi.json", app, config=config)
    operations = [result.ok() for result in schema.get_all_operations()]
    headers = {"Authorization": owner.headers["Authorization"]}

    for operation in filter(has_input, operations):
        with subtests.test(operation.label):
            check_operation(operation, headers)

    assert owner.get("/me").status_code == 200
