import { createServer } from '@server/server';

export = createServer({ mailer: { send: (mail) => Promise.resolve(console.log(mail)) } });
