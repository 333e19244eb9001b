export {
  readTempFile as readLooseFile,
  removeTempFiles as removeLooseFiles,
} from "./temp-files.native";
