import { registerRootComponent } from "expo";
import { App } from "./mobile/App.js";

registerRootComponent(App);
