import { emailSchema, signInCodeSchema } from '@bht/domain/auth';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import { getClientKey } from '../../http/rate-limiter';
import type { RoutePlugin } from '../../server-context';
import { consumeEmailCode, sendEmailCode } from '../auth/email-codes';
import {
  CONFIRM_PATH,
  PAGE_PATH,
  renderCodePage,
  renderDonePage,
  renderEmailPage,
} from './page-html';
import { requestDeletion } from './request-deletion';

const purpose = 'account deletion';

function sendHtml(reply: FastifyReply, html: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
    )
    .send(html);
}

/** Lets someone without the app request deletion, as Google Play requires. */
export const deletionPageRoutes: RoutePlugin = async (app, context) => {
  await app.register(formBody);

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode = 500 } = error;
    if (statusCode >= 500) throw error;
    const email = z.object({ email: z.string() }).safeParse(request.body).data?.email;
    const limitMessage =
      statusCode === 429 ? 'Too many tries. Wait a while, then try again.' : undefined;
    const html =
      request.routeOptions.url === CONFIRM_PATH
        ? renderCodePage(email, limitMessage ?? 'That code is not right, or no longer works.')
        : renderEmailPage(
            email,
            limitMessage ?? 'Enter an email address such as maya@example.com.',
          );
    return sendHtml(reply.code(statusCode), html);
  });

  app.get(PAGE_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendHtml(reply, renderEmailPage()),
  );

  app.post(PAGE_PATH, {
    schema: { hide: true, body: z.object({ email: emailSchema }) },
    handler: async (request, reply) => {
      await sendEmailCode(context, { ...request.body, purpose, clientKey: getClientKey(request) });
      return sendHtml(reply, renderCodePage(request.body.email));
    },
  });

  app.post(CONFIRM_PATH, {
    schema: { hide: true, body: z.object({ email: emailSchema, code: signInCodeSchema }) },
    handler: async (request, reply) => {
      await consumeEmailCode(context, {
        ...request.body,
        purpose,
        clientKey: getClientKey(request),
      });
      const account = await context.db
        .selectFrom('accounts')
        .select('id')
        .where('email', '=', request.body.email)
        .executeTakeFirst();
      if (account) await requestDeletion(context, account.id);
      return sendHtml(reply, renderDonePage());
    },
  });
};
