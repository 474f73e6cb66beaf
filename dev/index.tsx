import "./browserPolyfills";
import "./simulatedKeyboard";
import { registerRootComponent } from "expo";

import { createApp } from "../src/createApp";
import { AsyncStorageLookStore } from "../src/storage/AsyncStorageLookStore";
import { lifecycle, overlay } from "./fakeServices";
import { SimulatedPhone } from "./SimulatedPhone";

const services = { lookStore: new AsyncStorageLookStore(), overlay, lifecycle };

registerRootComponent(createApp(services, SimulatedPhone));
