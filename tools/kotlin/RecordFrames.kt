package app.rimlight.tools

import app.rimlight.overlay.core.Mesh
import app.rimlight.overlay.core.MeshCanvas
import app.rimlight.overlay.core.SceneRenderer
import app.rimlight.overlay.core.Texture
import app.rimlight.overlay.core.convertToAlphaChannel

// recordFrames.ts declares the JSON form of these classes.

private class Recording(val textures: Collection<Texture>, val frames: List<List<DrawCall>>)

private class DrawCall(mesh: Mesh, val textureIndex: Int, val alpha: Int) {
    val positions: FloatArray = mesh.positions.copyOf()
    val textureCoordinates: FloatArray = mesh.textureCoordinates.copyOf()
    val indices: ShortArray = mesh.indices.copyOf(mesh.indexCount)
}

private fun recordFrames(request: SceneRequest): Recording {
    val renderer = SceneRenderer(request.createScene())
    val textures = LinkedHashSet<Texture>()
    val frames = request.phases.map { phase ->
        val drawCalls = mutableListOf<DrawCall>()
        val canvas = MeshCanvas { mesh, opacity ->
            textures.add(mesh.texture)
            drawCalls.add(DrawCall(mesh, textures.indexOf(mesh.texture), convertToAlphaChannel(opacity)))
        }
        renderer.drawFrame(canvas, phase)
        drawCalls
    }
    return Recording(textures, frames)
}

fun main(arguments: Array<String>) = runSceneProgram(arguments, ::recordFrames)
