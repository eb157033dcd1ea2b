import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW_FILES = [
  'faults/interruptedOperations',
  'faults/mail',
  'input/routes',
  'deploy/lifecycle',
  'project/devServer',
];

function isSlow({ moduleId }: TestSpecification) {
  return SLOW_FILES.some(name => moduleId.endsWith(`${name}.test.ts`));
}

/** In a fresh clone Vitest orders files by size, which leaves these short but slow ones running alone at the end. */
export class SlowFirstSequencer extends BaseSequencer {
  async sort(files: TestSpecification[]) {
    const sortedFiles = await super.sort(files);
    return [
      ...sortedFiles.filter(isSlow),
      ...sortedFiles.filter(file => !isSlow(file)),
    ];
  }
}
