// Stands in for a server: opens the database from the environment, adds a note, and stays up.
import mongoose from 'mongoose';
import { readSettings } from '../../src/config/settings.js';
import { openDatabase } from '../../src/database/connection.js';

await openDatabase(readSettings());
await mongoose.connection.collection('notes').insertOne({ text: 'from another process' });
process.send('written');
