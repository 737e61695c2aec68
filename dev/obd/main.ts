import { runObd } from './runObd';

void runObd(process.argv.slice(2), (line) => console.log(JSON.stringify(line))).then((exitCode) => {
  process.exitCode = exitCode;
});
