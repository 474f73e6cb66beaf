package app.rimlight.tools

import app.rimlight.overlay.core.DisplayGeometry
import app.rimlight.overlay.core.Scene
import app.rimlight.overlay.core.parseOverlayLook
import com.google.gson.Gson
import java.io.File

/** The Kotlin form of `SceneRequest` in sceneProgram.ts. */
class SceneRequest(private val lookJson: String, private val display: DisplayGeometry, val phases: List<Double>) {
    fun createScene(): Scene = Scene(parseOverlayLook(lookJson).timeline, display, isRingVisible = true)
}

/** Reads requests from the JSON file `arguments[0]` and writes the result of each to the JSON file `arguments[1]`. */
fun runSceneProgram(arguments: Array<String>, handleRequest: (SceneRequest) -> Any) {
    val (inputPath, outputPath) = arguments
    val gson = Gson()
    val requests = gson.fromJson(File(inputPath).readText(), Array<SceneRequest>::class.java)
    File(outputPath).writeText(gson.toJson(requests.map(handleRequest)))
}
