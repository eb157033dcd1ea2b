declare module 'xcode' {
  interface PbxObject {
    path: string;
    sourceTree: string;
    fileRef: string;
    files: { value: string }[];
  }

  interface PbxProject {
    parseSync(): PbxProject;
    /** Objects by type and id. Each id also has a string under `<id>_comment`. */
    hash: { project: { objects: Record<string, Record<string, PbxObject>> } };
  }

  export function project(path: string): PbxProject;
}
