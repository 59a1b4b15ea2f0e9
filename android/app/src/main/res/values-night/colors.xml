<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper">#151714</color>
    <color name="accent">#86CFA9</color>
</resources>
