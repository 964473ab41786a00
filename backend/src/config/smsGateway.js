/** An SMS gateway is `{ send(phone, text) }`. This one prints the text instead of sending it. */
export const loggingSmsGateway = {
  async send(phone, text) {
    process.stdout.write(`SMS to ${phone}: ${text.replace(/\s+/g, ' ')}\n`);
  },
};
