/** Short enough that a caller learns of an unresponsive server before its own 8 s timeout. */
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 2000,
  connectionTimeout: 3000,
  greetingTimeout: 3000,
  socketTimeout: 5000,
};

/**
 * Returns a mailer: `sendMail({ to, subject, text })` resolves once the SMTP server has accepted
 * the message. `transportOptions` are those of nodemailer.
 */
export function createSmtpMailer({ from, ...transportOptions }) {
  return {
    async sendMail({ to, subject, text }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({ ...SMTP_TIMEOUTS_MS, ...transportOptions });
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
