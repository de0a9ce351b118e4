"""The Tangent API server."""
