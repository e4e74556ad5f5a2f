import { codeRequestSchema, sessionRequestSchema } from '@cycling/api/auth';
import { http, HttpResponse } from 'msw';
import { TEST_API_URL } from '../support/testServices';

export const FAKE_SIGN_IN_CODE = '123456';

/** The account routes. Each sign-in issues a new user id, as a server whose database was replaced would. */
export const backendHandlers = [
  http.post(`${TEST_API_URL}/v1/auth/codes`, async ({ request }) => {
    codeRequestSchema.parse(await request.json());
    return new HttpResponse(null, { status: 204 });
  }),
  http.post(`${TEST_API_URL}/v1/auth/sessions`, async ({ request }) =>
    sessionRequestSchema.parse(await request.json()).code === FAKE_SIGN_IN_CODE
      ? HttpResponse.json(
          { userId: crypto.randomUUID(), sessionToken: crypto.randomUUID() },
          { status: 201 },
        )
      : HttpResponse.json(
          { code: 'invalid_code', message: 'code does not match' },
          { status: 401 },
        ),
  ),
  http.delete(
    `${TEST_API_URL}/v1/auth/sessions/current`,
    () => new HttpResponse(null, { status: 204 }),
  ),
  http.delete(`${TEST_API_URL}/v1/account`, () => new HttpResponse(null, { status: 204 })),
];
