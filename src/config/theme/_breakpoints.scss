@mixin desk {
  @media (min-width: 992px) {
    @content;
  }
}

@mixin phone {
  @media (max-width: 991.98px) {
    @content;
  }
}
