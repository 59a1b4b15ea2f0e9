<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper">#F7F4EC</color>
    <color name="accent">#1D5C43</color>
    <color name="icon_ground">#1D5C43</color>
</resources>
