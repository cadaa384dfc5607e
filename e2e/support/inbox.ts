import { expect } from "@playwright/test";
import { getServiceUrls } from "./serviceUrls";

interface Mail {
  id: string;
  to: { address: string }[];
  subject: string;
  text: string;
}

/** Waits for a mail to `recipient` and deletes it from the inbox, so the next call waits for another one. */
export async function readMail(recipient: string): Promise<Mail> {
  const listUrl = `${getServiceUrls().inboxUrl}/api/email`;

  async function findMail(): Promise<Mail | undefined> {
    const mails: Mail[] = await (await fetch(listUrl)).json();
    return mails.find(({ to }) => to.some(({ address }) => address === recipient));
  }

  await expect.poll(findMail, { message: `a mail to ${recipient}` }).toBeDefined();
  const mail = (await findMail())!;
  await fetch(`${listUrl}/${mail.id}`, { method: "DELETE" });
  return mail;
}
