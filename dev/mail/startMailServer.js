import { once } from 'node:events';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getPorts, LOOPBACK_HOST } from '../backend/addresses.js';

async function parseMessage(stream, { envelope }) {
  const { subject, text } = await simpleParser(stream);
  return { to: envelope.rcptTo.map(({ address }) => address), subject, text: text.trim() };
}

async function startSmtpServer(onExit, onMessage) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) =>
      parseMessage(stream, session)
        .then(onMessage)
        .then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(getPorts().smtp, LOOPBACK_HOST), 'listening');
  onExit(() => smtpServer.close());
}

async function startInboxServer(onExit, messages) {
  const app = express().get('/', ({ query }, response) => {
    response.json(messages.filter(({ to }) => !query.to || to.includes(query.to)));
  });
  const server = app.listen(getPorts().inbox, LOOPBACK_HOST);
  await once(server, 'listening');
  onExit(() => server.close());
}

/** Starts a local SMTP server, and an HTTP inbox that lists its messages at `/?to=<address>`. */
export async function startMailServer(onExit, { printsMail }) {
  const messages = [];
  await startInboxServer(onExit, messages);
  await startSmtpServer(onExit, (message) => {
    messages.push(message);
    if (printsMail) console.log(`Mail to ${message.to.join(', ')}: ${message.text}`);
  });
}
