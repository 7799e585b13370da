import { realpathSync } from "node:fs";
import { inPackage, IS_CHECKOUT } from "../publisher/packageRoot.js";

// npm runs "prepare" after each install in a checkout, which should stay quick. It is also the only step that npm runs
// when another folder installs this package from git, and that install needs the browser app built.
const installingInto = process.env.npm_config_local_prefix ?? inPackage();
if (IS_CHECKOUT && realpathSync(installingInto) !== realpathSync(inPackage())) await import("./buildWeb.js");
