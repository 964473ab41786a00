import mongoose from 'mongoose';

export async function check() {
  await mongoose.connection.db.command({ ping: 1 }, { timeoutMS: 2000 });
  return { status: 'ok' };
}
