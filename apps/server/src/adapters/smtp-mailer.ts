import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from '../ports/mailer';

// The enhanced status 5.7.x is a refusal to relay, which is a fault in the settings.
const unknownRecipientErrorSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^(501|550|551|553)(?![ -]5\.7\.)/),
});

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport(url);
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail({ ...mail, from });
        return 'accepted';
      } catch (error) {
        if (unknownRecipientErrorSchema.safeParse(error).success) return 'unknownRecipient';
        throw error;
      }
    },
  };
}
