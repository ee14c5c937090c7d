import { fuzzParsers } from './fuzz.js';
import { simulate } from '../sim/simulation.js';

const job = JSON.parse(process.argv[2]);
const result = await (job.targets ? fuzzParsers : simulate)(job);
console.log(JSON.stringify(result));
